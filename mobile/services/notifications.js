import { StackActions } from '@react-navigation/native';
import Toast from 'react-native-toast-message';
import { navigationRef } from '../navigation/navigationRef.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { describeActivity } from '../utils/describeActivity.js';
import { formatName } from '../utils/format.js';
import { platform } from './platform.js';
import { connectPushService } from './pushService.js';
import { addFrameListener } from './realtime.js';

/** Shows an in-app banner, unless the record that it leads to is already on screen. */
function showBanner({ icon, title, body, destination }) {
  const [screenName, params] = destination;
  const currentRoute = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  const isOnScreen = ['postId', 'conversationId'].some(
    (name) => params?.[name] && params[name] === currentRoute?.params?.[name],
  );
  if (isOnScreen) return;

  Toast.show({
    type: 'banner',
    text1: title,
    text2: body,
    props: { icon },
    onPress: () => navigationRef.dispatch(StackActions.push(screenName, params)),
  });
}

function showMessageBanner({ title, body, conversationId }) {
  showBanner({
    icon: 'chatbubble-ellipses',
    title,
    body,
    destination: ['Conversation', { conversationId }],
  });
}

/** Calls `listener` with a notification for each incoming message. Returns the unsubscriber. */
export function addIncomingMessageListener(listener) {
  return addFrameListener(({ type, sender, body, conversationId }) => {
    if (type !== 'message.new' || sender.id === useSessionStore.getState().userId) return;
    listener({ title: formatName(sender), body, conversationId });
  });
}

/** Shows banners for activity and messages. Returns the function that stops. */
export function startNotifications() {
  const stopActivityBanners = addFrameListener(({ type, activity }) => {
    if (type === 'activity.new') showBanner(describeActivity(activity));
  });
  const stopMessageBanners = platform.pushService
    ? connectPushService(platform.pushService, showMessageBanner)
    : addIncomingMessageListener(showMessageBanner);

  return () => {
    stopActivityBanners();
    stopMessageBanners();
    Toast.hide();
  };
}

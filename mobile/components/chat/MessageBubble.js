import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeFromOutbox } from '../../stores/outboxStore.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import { translateError } from '../../utils/errorMessages.js';
import { formatDate } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';

function DeliveryStatus({ message: { sentAt, readAt }, isOwn }) {
  const { t } = useTranslation();
  const color = isOwn ? colors.onNavyMuted : colors.muted;
  const timeStyle = dayjs().isSame(sentAt, 'day') ? 'time' : 'dayAndTime';

  return (
    <View style={styles.status}>
      <AppText variant="small" color={color}>
        {sentAt ? formatDate(sentAt, timeStyle) : t('chat.waiting')}
      </AppText>
      {isOwn && sentAt && (
        <View accessible role="img" aria-label={t(readAt ? 'chat.read' : 'chat.sent')}>
          <Icon
            name={readAt ? 'checkmark-done' : 'checkmark'}
            size={16}
            color={readAt ? colors.goldOnNavy : color}
          />
        </View>
      )}
    </View>
  );
}

function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation();
  const { id, body, refusalCode } = message;

  if (refusalCode) {
    return (
      <Notice tone="red" title={t('chat.notSent')} text={translateError({ code: refusalCode })}>
        <AppText selectable>{body}</AppText>
        <Button label={t('chat.discard')} variant="text" onPress={() => removeFromOutbox(id)} />
      </Notice>
    );
  }
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      <AppText selectable color={isOwn ? colors.onNavy : colors.text}>
        {body || t('chat.erased')}
      </AppText>
      <DeliveryStatus message={message} isOwn={isOwn} />
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    gap: 2,
    borderRadius: radii.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.navy },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});

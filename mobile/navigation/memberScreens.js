import ConversationScreen from '../screens/chat/ConversationScreen.js';
import CommunityDetailScreen from '../screens/communities/CommunityDetailScreen.js';
import CommunityPaymentsScreen from '../screens/communities/CommunityPaymentsScreen.js';
import CommunitySettingsScreen from '../screens/communities/CommunitySettingsScreen.js';
import CommunityStatisticsScreen from '../screens/communities/CommunityStatisticsScreen.js';
import CreateCommunityScreen from '../screens/communities/CreateCommunityScreen.js';
import DisputesScreen from '../screens/communities/DisputesScreen.js';
import EditCommunityScreen from '../screens/communities/EditCommunityScreen.js';
import InviteScreen from '../screens/communities/InviteScreen.js';
import MembersScreen from '../screens/communities/MembersScreen.js';
import ActivityScreen from '../screens/home/ActivityScreen.js';
import JobProgressScreen from '../screens/jobs/JobProgressScreen.js';
import MyJobsScreen from '../screens/jobs/MyJobsScreen.js';
import BlockedMembersScreen from '../screens/members/BlockedMembersScreen.js';
import FriendsScreen from '../screens/members/FriendsScreen.js';
import MemberProfileScreen from '../screens/members/MemberProfileScreen.js';
import EditPostScreen from '../screens/posts/EditPostScreen.js';
import GuestsScreen from '../screens/posts/GuestsScreen.js';
import PostComposerScreen from '../screens/posts/PostComposerScreen.js';
import PostDetailScreen from '../screens/posts/PostDetailScreen.js';
import ReserveItemScreen from '../screens/posts/ReserveItemScreen.js';
import ProfileEditScreen from '../screens/profile/ProfileEditScreen.js';
import AboutScreen from '../screens/settings/AboutScreen.js';
import NewTicketScreen from '../screens/settings/NewTicketScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import SupportScreen from '../screens/settings/SupportScreen.js';
import HowHoursWorkScreen from '../screens/wallet/HowHoursWorkScreen.js';
import ReceiptScreen from '../screens/wallet/ReceiptScreen.js';
import MainTabs from './MainTabs.js';

export const MEMBER_SCREENS = {
  Tabs: MainTabs,
  About: AboutScreen,
  Activity: ActivityScreen,
  BlockedMembers: BlockedMembersScreen,
  CommunityDetail: CommunityDetailScreen,
  CommunityPayments: CommunityPaymentsScreen,
  CommunitySettings: CommunitySettingsScreen,
  CommunityStatistics: CommunityStatisticsScreen,
  Conversation: ConversationScreen,
  CreateCommunity: CreateCommunityScreen,
  Disputes: DisputesScreen,
  EditCommunity: EditCommunityScreen,
  EditPost: EditPostScreen,
  Friends: FriendsScreen,
  Guests: GuestsScreen,
  HowHoursWork: HowHoursWorkScreen,
  Invite: InviteScreen,
  JobProgress: JobProgressScreen,
  MemberProfile: MemberProfileScreen,
  Members: MembersScreen,
  MyJobs: MyJobsScreen,
  NewTicket: NewTicketScreen,
  PostComposer: PostComposerScreen,
  PostDetail: PostDetailScreen,
  ProfileEdit: ProfileEditScreen,
  Receipt: ReceiptScreen,
  ReserveItem: ReserveItemScreen,
  Settings: SettingsScreen,
  Support: SupportScreen,
};

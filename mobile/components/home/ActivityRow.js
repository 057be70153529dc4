import { useNavigation } from '@react-navigation/native';
import { describeActivity } from '../../utils/describeActivity.js';
import { formatTimeAgo, joinDetails } from '../../utils/format.js';
import ListRow from '../common/ListRow.js';

export default function ActivityRow({ activity, ...rowProps }) {
  const navigation = useNavigation();
  const { icon, tone, title, body, destination } = describeActivity(activity);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinDetails(body, formatTimeAgo(activity.createdAt))}
      onPress={() => navigation.navigate(...destination)}
      {...rowProps}
    />
  );
}

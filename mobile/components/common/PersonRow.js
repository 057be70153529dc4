import { useNavigation } from '@react-navigation/native';
import ListRow from './ListRow.js';

/** A ListRow that opens a member's profile. */
export default function PersonRow({ person, userId = person.userId ?? person.id, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      person={person}
      onPress={() => navigation.navigate('MemberProfile', { userId })}
      {...rowProps}
    />
  );
}

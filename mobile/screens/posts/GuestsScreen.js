import { hasStarted } from '@manita/rules/experiences.js';
import { useTranslation } from 'react-i18next';
import { buildGuestsUrl, buildPostUrl, sendPostAction } from '../../api/postApi.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Hero from '../../components/common/Hero.js';
import MutationButton from '../../components/common/MutationButton.js';
import PagedList from '../../components/common/PagedList.js';
import PersonRow from '../../components/common/PersonRow.js';
import Screen from '../../components/common/Screen.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';

function GuestCard({ guest, canMarkAttendance }) {
  const { t } = useTranslation();
  const { postId, userId } = guest;
  const hasAttended = guest.status === 'attended';

  return (
    <Card>
      <PersonRow person={guest} subtitle={t(`experience.guestStatuses.${guest.status}`)} />
      {canMarkAttendance && (
        <MutationButton
          label={t(hasAttended ? 'experience.unmarkAttended' : 'experience.markAttended')}
          variant={hasAttended ? 'text' : 'secondary'}
          mutate={() => sendPostAction(postId, 'attendance', { userId, hasAttended: !hasAttended })}
        />
      )}
    </Card>
  );
}

export default function GuestsScreen({ route }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { data: experience } = useQuery(buildPostUrl(postId));
  const query = useQuery(buildGuestsUrl(postId));
  const now = useNow();
  const canMarkAttendance =
    experience && (experience.status === 'past' || hasStarted(experience, now));

  return (
    <Screen title={t('experience.guestList')}>
      <PagedList
        query={query}
        header={
          experience && (
            <Hero
              title={experience.title}
              subtitle={t('experience.occupancy', {
                bookedCount: experience.bookedCount,
                capacity: experience.capacity,
              })}
            />
          )
        }
        empty={<EmptyState icon="people" title={t('experience.noGuests')} />}
        renderItem={(guest) => <GuestCard guest={guest} canMarkAttendance={canMarkAttendance} />}
      />
    </Screen>
  );
}

import { FORMER_MEMBER_NAME } from '@manita/rules/profile.js';
import { getSkillLabel } from '@manita/rules/skills.js';
import dayjs from 'dayjs';
import { i18n } from '../services/i18n.js';

const MINUTES_PER_HOUR = 60;

export function formatHours(hours) {
  return i18n.t('format.hours', { hours });
}

export function formatSignedHours(hours) {
  return `${hours > 0 ? '+' : ''}${formatHours(hours)}`;
}

/** Writes 2.5 as "2 h 30 min". */
export function formatDuration(totalHours) {
  const hours = Math.floor(totalHours);
  const minutes = (totalHours - hours) * MINUTES_PER_HOUR;
  if (minutes === 0) return formatHours(hours);
  return i18n.t(hours === 0 ? 'format.minutes' : 'format.hoursAndMinutes', { hours, minutes });
}

/** Formats in the device's time zone. `style` is a key of `format.dates` in the translations. */
export function formatDate(date, style) {
  const context = dayjs().isSame(date, 'year') ? undefined : 'withYear';
  return dayjs(date).format(i18n.t(`format.dates.${style}`, { context }));
}

export function formatSchedule(startsAt, endsAt) {
  const start = formatDate(startsAt, 'dayAndTime');
  if (!endsAt) return start;
  return `${start} – ${formatDate(endsAt, dayjs(endsAt).isSame(startsAt, 'day') ? 'time' : 'dayAndTime')}`;
}

export function formatPlaceArea({ region, country }) {
  return region ? `${region}, ${country}` : country;
}

export function formatTimeAgo(date) {
  // A device clock that runs behind the server's must not yield "in a minute".
  return dayjs(Math.min(new Date(date), Date.now())).fromNow();
}

export function formatName({ displayName }) {
  return displayName === FORMER_MEMBER_NAME ? i18n.t('member.former') : displayName;
}

export function formatSkills(skills) {
  return skills.map((skill) => getSkillLabel(skill, i18n.language)).join(', ');
}

export function joinDetails(...details) {
  return details.filter(Boolean).join('\u00a0· ');
}

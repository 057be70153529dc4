import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatDate, formatName } from '../../utils/format.js';
import { listTimelineSteps } from '../../utils/jobProgress.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Quote from '../common/Quote.js';

export default function JobTimeline({ job }) {
  const { t } = useTranslation();
  const steps = listTimelineSteps(job);

  return (
    <View>
      {steps.map(({ key, time, person, hours, text }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={key} style={styles.step}>
            <View style={styles.rail}>
              <Icon
                name={time ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={time ? colors.teal : colors.inputBorder}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[layout.fill, layout.tightStack, !isLast && styles.spaced]}>
              <AppText variant={time ? 'strong' : 'body'} color={time ? colors.text : colors.muted}>
                {t(`progress.steps.${key}`, { name: person && formatName(person), hours })}
              </AppText>
              {time && <AppText variant="caption">{formatDate(time, 'dayAndTime')}</AppText>}
              <Quote text={text} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
});

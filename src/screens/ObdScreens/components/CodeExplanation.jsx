import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDescription, formatSource } from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Notice, Panel, Section } from '../../../ui'
import { IconLine } from './IconLine'
import { UrgencyScale } from './UrgencyScale'

function getNoGuidanceKey({ source, isManufacturerCode, makeName }) {
  if (source !== 'unknown') return 'obd.code.noGuidance'
  return isManufacturerCode && !makeName ? 'obd.code.needsMake' : 'obd.code.noDefinition'
}

function Guidance({ guidance: { meaning, symptoms, causes, isSpecific } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      <Section title={t('obd.code.meaning')}>
        <AppText>{meaning}</AppText>
      </Section>
      {symptoms.length > 0 && (
        <Section title={t('obd.code.symptoms')}>
          {symptoms.map(symptom => (
            <IconLine key={symptom}>{symptom}</IconLine>
          ))}
        </Section>
      )}
      {causes.length > 0 && (
        <Section title={t('obd.code.causes')}>
          {causes.map((cause, index) => (
            <View key={cause} style={styles.cause}>
              <AppText variant="figure" tone="accent">
                {index + 1}
              </AppText>
              <AppText style={styles.causeText}>{cause}</AppText>
            </View>
          ))}
        </Section>
      )}
      <AppText variant="caption" tone="muted">
        {!isSpecific && `${t('obd.code.generalGuidance')} `}
        {t('obd.code.disclaimer')}
      </AppText>
    </>
  )
}

/** Shows a result of `explainCode`. */
export function CodeExplanation({ explanation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      <Panel aria-live="polite">
        <View style={styles.heading}>
          <AppText variant="readout" selectable>
            {explanation.code}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatSource(t, explanation)}
          </AppText>
        </View>
        <AppText variant="heading" selectable>
          {formatDescription(t, explanation)}
        </AppText>
        <UrgencyScale urgency={explanation.urgency} />
      </Panel>
      {explanation.guidance ? (
        <Guidance guidance={explanation.guidance} />
      ) : (
        <Notice message={t(getNoGuidanceKey(explanation))} />
      )}
    </>
  )
}

const createStyles = ({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space(2)
  },
  cause: { flexDirection: 'row', gap: space(1.5), padding: space(0.5) },
  causeText: { flex: 1 }
})

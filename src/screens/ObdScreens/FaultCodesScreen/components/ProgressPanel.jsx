import { View } from 'react-native'

import { AppText, Panel } from '../../../../ui'
import { SEGMENT_COUNT, SegmentBar } from '../../components/SegmentBar'

export function ProgressPanel({ title, stepText, fraction }) {
  return (
    <Panel>
      <AppText variant="title">{title}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <SegmentBar endIndex={Math.max(1, Math.round(fraction * SEGMENT_COUNT))} />
      </View>
      <AppText variant="caption" tone="muted" aria-live="polite">
        {stepText}
      </AppText>
    </Panel>
  )
}

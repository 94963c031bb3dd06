import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, Icon, useDevice } from '../../../../ui'
import { STATE_APPEARANCES } from '../../clipAppearance'
import { VideoFrame } from '../../components/VideoFrame'

const CENTERED_TEXT_STYLE = { textAlign: 'center' }

/** Plays `clip`, or says why it cannot be played. */
export function ClipPlayer({ clip }) {
  const { t } = useTranslation()
  const { files, views } = useDevice()
  const isFocused = useIsFocused()
  const [hasPlaybackError, setHasPlaybackError] = useState(false)
  const state = hasPlaybackError ? 'unplayable' : clip.state

  if (state !== 'complete') {
    const { icon, tone } = STATE_APPEARANCES[state]
    return (
      <VideoFrame>
        <Icon name={icon} tone={tone} size={36} />
        <AppText variant="strong">{t(`dashcam.clip.states.${state}.title`)}</AppText>
        <AppText variant="caption" tone="muted" style={CENTERED_TEXT_STYLE}>
          {t(`dashcam.clip.states.${state}.message`)}
        </AppText>
      </VideoFrame>
    )
  }

  return (
    <VideoFrame>
      {isFocused && (
        <View aria-label={t('dashcam.clip.player')} style={StyleSheet.absoluteFill}>
          <views.VideoPlayer
            path={files.getPath('clips', clip.path)}
            style={StyleSheet.absoluteFill}
            onError={() => setHasPlaybackError(true)}
          />
        </View>
      )}
    </VideoFrame>
  )
}

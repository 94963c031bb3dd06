import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppDialog, AppText, ErrorState, ListRow, LoadingState } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { ScreenList } from '../../components/ScreenList'
import { useLoadedData } from '../../hooks/useLoadedData'

async function loadLibraries() {
  const { default: libraries } = await import('../../../data/licences.json')
  return libraries
}

export function LicencesScreen() {
  const { t } = useTranslation()
  const { status, data: libraries, reload } = useLoadedData(loadLibraries)
  const [openLibrary, setOpenLibrary] = useState(null)

  return (
    <ScreenLayout title={t('settings.licences.title')} body="fixed">
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ErrorState onRetry={reload} />}
      {status === 'loaded' && (
        <ScreenList
          data={libraries}
          keyExtractor={library => library.name}
          renderItem={({ item }) => (
            <ListRow
              hasRule
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenLibrary(item)}
            />
          )}
        />
      )}
      {openLibrary && (
        <AppDialog
          isVisible
          title={openLibrary.name}
          cancelLabel={t('settings.licences.close')}
          onCancel={() => setOpenLibrary(null)}
        >
          <AppText variant="caption">
            {openLibrary.text ?? t('settings.licences.noText', { licence: openLibrary.licence })}
          </AppText>
        </AppDialog>
      )}
    </ScreenLayout>
  )
}

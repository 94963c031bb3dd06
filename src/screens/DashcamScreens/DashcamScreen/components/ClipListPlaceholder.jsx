import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../../styles/useStyles'
import { ErrorState, ListRow, LoadingState } from '../../../../ui'

export function ClipListPlaceholder({ status, onRetry }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  if (status === 'loading') return <LoadingState />
  if (status === 'failed') return <ErrorState onRetry={onRetry} />
  return (
    <ListRow
      icon="filmstrip"
      iconTone="accent"
      title={t('dashcam.list.empty.title')}
      subtitle={t('dashcam.list.empty.message')}
      style={styles.empty}
    />
  )
}

const createStyles = ({ colors, space }) => ({
  empty: {
    marginTop: space(1),
    paddingTop: space(2),
    borderTopWidth: 1,
    borderTopColor: colors.rule
  }
})

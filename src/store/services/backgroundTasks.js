import { i18n } from '../../i18n'
import { createSerialQueue } from '../../tools/serialQueue'

/**
 * Shares Android's one foreground service between the trip (type `location`) and the dashcam (type
 * `camera`). Start a task only while the app is visible and the type's permission is granted.
 */
export function createBackgroundTasks(backgroundService) {
  const enqueue = createSerialQueue()
  const tasksByType = new Map()
  let unsubscribeFromActions = null

  async function updateService() {
    if (tasksByType.size === 0) {
      unsubscribeFromActions?.()
      unsubscribeFromActions = null
      await backgroundService.stop()
      return
    }
    unsubscribeFromActions ??= backgroundService.subscribeToActions(type =>
      tasksByType.get(type)?.onStop()
    )
    const tasks = [...tasksByType.values()]
    await backgroundService.show({
      types: tasks.map(task => task.type),
      title: i18n.t('common.notification.title'),
      channelName: i18n.t('common.notification.channel'),
      body: tasks.map(task => task.description).join(' · '),
      actions: tasks.map(task => ({ id: task.type, label: task.stopLabel }))
    })
  }

  return {
    /** @param {{ type: string, description: string, stopLabel: string, onStop: Function }} task */
    startTask(task) {
      tasksByType.set(task.type, task)
      return enqueue(updateService)
    },

    async stopTask(type) {
      if (tasksByType.delete(type)) await enqueue(updateService)
    }
  }
}

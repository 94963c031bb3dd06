import { createBackgroundServiceStandIn } from '../../../dev/standIns/backgroundService'
import { createBackgroundTasks } from './backgroundTasks'

async function startBothTasks() {
  const service = createBackgroundServiceStandIn()
  const tasks = createBackgroundTasks(service)
  const stoppedTypes = []
  for (const type of ['location', 'camera']) {
    await tasks.startTask({
      type,
      description: type,
      stopLabel: 'Stop',
      onStop: () => stoppedTypes.push(type)
    })
  }
  return { controls: service.controls, tasks, stoppedTypes }
}

describe('createBackgroundTasks', () => {
  it('runs both tasks in one service', async () => {
    const { controls } = await startBothTasks()

    expect(controls.notification.getValue().types).toEqual(['location', 'camera'])
  })

  it('keeps the service for the task that remains', async () => {
    const { controls, tasks } = await startBothTasks()

    await tasks.stopTask('location')

    expect(controls.notification.getValue().types).toEqual(['camera'])
  })

  it('stops the service after the last task', async () => {
    const { controls, tasks } = await startBothTasks()

    await Promise.all([tasks.stopTask('location'), tasks.stopTask('camera')])

    expect(controls.notification.getValue()).toBeNull()
  })

  it('passes a notification action to its own task only', async () => {
    const { controls, stoppedTypes } = await startBothTasks()

    controls.pressAction('camera')

    expect(stoppedTypes).toEqual(['camera'])
  })
})

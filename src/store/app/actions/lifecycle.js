import { setAppError, setAppStatus, setOnline } from '../appSlice'
import { eraseStoredData, isErasePending, markErasePending } from './eraseStoredData'

const initializeModules =
  () =>
  async (dispatch, getState, { database, modules }) => {
    await database.open()
    for (const { initialize } of modules) await dispatch(initialize())
  }

const shutDownModules =
  () =>
  async (dispatch, getState, { database, modules }) => {
    // A module whose last write fails has still stopped, and must not keep the others running.
    await Promise.allSettled(modules.map(({ shutDown }) => shutDown && dispatch(shutDown())))
    await database.close()
  }

/** Runs one lifecycle step at a time, showing `status` meanwhile and the error if it throws. */
const runLifecycleStep =
  (status, runStep) =>
  (dispatch, getState, { services }) =>
    services.enqueueLifecycleStep(async () => {
      dispatch(setAppStatus(status))
      try {
        await runStep()
        dispatch(setAppStatus('ready'))
      } catch (error) {
        dispatch(setAppError({ code: error.code ?? null, message: error.message }))
      }
    })

export const launchApp =
  () =>
  (dispatch, getState, { device, services }) =>
    dispatch(
      runLifecycleStep('launching', async () => {
        await services.settingsStorage.load()
        if (await isErasePending(device.keyValue)) await dispatch(eraseStoredData())
        await dispatch(initializeModules())
      })
    )

export const deleteAllData =
  () =>
  (dispatch, getState, { device }) =>
    dispatch(
      runLifecycleStep('erasing', async () => {
        await markErasePending(device.keyValue)
        await dispatch(shutDownModules())
        await dispatch(eraseStoredData())
        await dispatch(initializeModules())
      })
    )

export const shutDownApp =
  () =>
  (dispatch, getState, { services }) =>
    services.enqueueLifecycleStep(() => dispatch(shutDownModules()))

/** Returns the unsubscribe function. */
export const watchNetwork =
  () =>
  (dispatch, getState, { device }) =>
    device.network.subscribe(isOnline => dispatch(setOnline(isOnline)))

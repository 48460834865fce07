export { useLoginMutation, useResendCodeMutation, useSetPasswordMutation } from './api/authApi';
export { riderReceived, selectRider } from './api/riderApi';
export { serverNowMs, stampTap } from './clock';
export { describeError, type Failure, ignoreFailure, toFailure } from './failure';
export * from './hooks';
export { defineKept, type Kept } from './kept';
export { acceptOffer, declineOffer } from './orders/offers';
export { deliverWithPhoto, deliverWithPin, takeProofPhoto } from './orders/proof';
export {
  type OrderEnding,
  selectActiveOrders,
  selectEnding,
  selectOrder,
  selectOrders,
} from './orders/selectors';
export { failOrder, takeStep } from './orders/steps';
export { askPermission, type LocationProblem } from './permissions';
export { capturePhoto } from './photos';
export { selectWaitingEntries, selectWaitingPingCount } from './queue';
export { type Runtime, startRuntime } from './runtime';
export { endSession, openSession, verifyCode } from './session/actions';
export { setDuty } from './session/duty';
export { deleteMyData, signOut } from './session/leaving';
export { catchUp } from './session/work';
export { type Notice, noticeDismissed } from './slices/noticesSlice';
export { type Permissions, requestedScreenOpened, selectLatestFix } from './slices/phoneSlice';
export type { QueueEntry } from './slices/queueSlice';
export { type Appearance, appearanceChosen, permissionsExplained } from './slices/settingsSlice';
export { sendSocketEvent } from './socket';
export type { AppDispatch, AppThunk, RootState } from './store';

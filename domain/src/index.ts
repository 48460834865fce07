export {
  type Duty,
  dutySchema,
  type Rider,
  riderSchema,
  type Vehicle,
  VEHICLE_LABELS,
  vehicleSchema,
  type Zone,
} from './accounts/rider';
export {
  type Challenge,
  challengeSchema,
  type Claim,
  CODE_LENGTH,
  CODE_LIFE_S,
  LOCK_S,
  type Login,
  loginSchema,
  MAX_WRONG_CODES,
  newPasswordSchema,
  RESEND_AFTER_S,
  resendSchema,
  type Role,
  type SetPassword,
  setPasswordSchema,
  type SignedIn,
  signedInSchema,
  type Verify,
  verifySchema,
} from './accounts/signIn';
export { type ErrorReply, errorReplySchema } from './common/errors';
export {
  type Done,
  DONE,
  doneSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pointSchema,
  textSchema,
} from './common/fields';
export { distanceM, METRES_PER_DEGREE, type Point } from './common/geo';
export {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type PhoneTime,
  SECOND_MS,
  SERVER_TIME_HEADER,
  trustedTime,
} from './common/time';
export { countOf, formatDistance, formatDuration } from './common/words';
export {
  APP_SCHEME,
  appLink,
  type CustomerPushKind,
  type Device,
  deviceSchema,
  type PushKind,
  type RiderPushKind,
} from './devices/push';
export { announcementFor, spokenDistance } from './guidance/announcements';
export {
  type Circling,
  type Course,
  type CourseStep,
  type Guidance,
  guidanceAt,
  prepareCourse,
} from './guidance/course';
export { followRoute, type MovingPoint, OFF_ROUTE_M, travelHeading } from './guidance/progress';
export { remainderOf, retimed, spotsApart } from './guidance/remainder';
export { RouteLine, type Spot } from './guidance/routeLine';
export type {
  MapCamera,
  MapInsets,
  MapLine,
  MapLineKind,
  MapMarker,
  MapMarkerKind,
  MapScene,
} from './guidance/scene';
export {
  AT_THE_START,
  type Footing,
  type GuidanceFix,
  isAccurate,
  isWrongWay,
  needsNewRoute,
  nextFooting,
} from './guidance/straying';
export { type BaseMap, baseMapSchema, type Tileset } from './guidance/tiles';
export { zoneOutline } from './guidance/zoneOutline';
export { addDays, chartSpans, type DaySpan, type Period, periodAround } from './money/calendar';
export {
  type Earnings,
  earningsSchema,
  pageQuerySchema,
  type Pay,
  totalPay,
  type Transaction,
} from './money/earnings';
export {
  currencyDecimals,
  currencySign,
  formatMoney,
  formatMoneyChange,
  plainAmount,
} from './money/format';
export {
  type ChartBar,
  type History,
  type HistoryQuery,
  historyQuerySchema,
  historySchema,
  type HistorySummary,
  onTimePercent,
  type PastDelivery,
} from './money/history';
export {
  MIN_PAYOUT,
  MIN_PAYOUT_FEE,
  type Payout,
  PAYOUT_FEE_PERCENT,
  type PayoutAllowance,
  payoutFee,
  payoutFormSchema,
  payoutRefusal,
  type PayoutRefusal,
  payoutRequestSchema,
  PAYOUTS_PER_DAY,
  payoutSchema,
} from './money/payout';
export { MAX_AMOUNT, MAX_TYPED_AMOUNT_LENGTH, readTypedAmount } from './money/typedAmount';
export { blurPoint, maskAddress } from './orders/masking';
export {
  type Order,
  type OrderItem,
  type OrderList,
  orderListSchema,
  orderSchema,
  type TimelineEntry,
} from './orders/order';
export { priorityScore, rankOrders } from './orders/priority';
export {
  canMove,
  DELIVERY_STEPS,
  type DeliveryStep,
  hasEnded,
  isActive,
  isOnBoard,
  MAX_ACTIVE_ORDERS,
  nextStep,
  OFFER_LIFE_S,
  ORDER_STATES,
  type OrderState,
  STATE_LABELS,
} from './orders/states';
export {
  MAX_NOTE_LENGTH,
  MAX_PHOTO_BYTES,
  MAX_WRONG_PINS,
  PIN_LENGTH,
  pinSchema,
  type Proof,
  proofSchema,
  type RefusedWork,
  refusedWorkSchema,
  type Step,
  stepSchema,
  type Tap,
} from './orders/steps';
export {
  ACTIVE_PING_INTERVAL_S,
  IDLE_PING_INTERVAL_S,
  isUsableAccuracy,
  MAX_PINGS_PER_BATCH,
  type Ping,
  type PingBatch,
  pingBatchSchema,
} from './pings/ping';
export {
  type DeletionRequest,
  deletionRequestSchema,
  type EmergencyContact,
  emergencyContactSchema,
  ERASURE_DELAY_DAYS,
  type Operator,
  operatorSchema,
  type ProfileChange,
  profileChangeSchema,
} from './profile/profile';
export { decodeLine, encodeLine } from './routing/line';
export {
  type OfferImpact,
  type PlannedStop,
  type StopKind,
  type StopPlan,
  stopPlanQuerySchema,
  stopPlanSchema,
} from './routing/plan';
export {
  formatPoint,
  MAX_ROUTES,
  pointTextSchema,
  type Route,
  routeChoiceSchema,
  type RouteList,
  routeListSchema,
  routeQuerySchema,
  routeSchema,
  type RouteStep,
  type RouteTraffic,
  routeTrafficSchema,
  type TrafficLevel,
  type TrafficStretch,
  type TravelTime,
  type Turn,
  turnSchema,
} from './routing/route';
export {
  bestSchedule,
  compareSchedules,
  legalSequences,
  type PlannableOrder,
  type RideTime,
  scheduleStops,
  type Stop,
  stopsOf,
  totalTimeS,
  type Visit,
} from './routing/stopOrder';
export { estimateRide } from './routing/straightLine';
export {
  type ClientEvent,
  clientEventSchema,
  type ConnectionEvent,
  type RiderEvent,
  riderEventSchema,
  type ServerEvent,
} from './socket/events';
export {
  CLOSE_NOT_ALLOWED,
  HEARTBEAT_INTERVAL_S,
  HEARTBEAT_SILENCE_LIMIT_S,
  RIDER_HEARTBEAT_S,
  RIDER_LONGEST_QUIET_S,
  SOCKET_PATH,
} from './socket/protocol';
export {
  type AgentAction,
  type AgentActionKind,
  type AgentActionOf,
  agentActionSchema,
} from './support/actions';
export {
  type AuditEntry,
  type CaseFile,
  caseFileSchema,
  type CaseOrder,
  type Sighting,
} from './support/caseFile';
export { type Emergency, emergencySchema, ON_CALL_AFTER_S } from './support/emergency';
export type { AgentEvent } from './support/events';
export {
  type Inbox,
  type InboxQuery,
  inboxQuerySchema,
  inboxSchema,
  type InboxTicket,
  isSounding,
  MAX_QUEUE_COUNT,
  MAX_SEARCH_LENGTH,
} from './support/inbox';
export {
  CUSTOMER_WAIT_MIN,
  ISSUE_CATEGORIES,
  type IssueKind,
  type IssueReport,
  issueReportSchema,
} from './support/issue';
export {
  lastUnbrokenId,
  mergeMessages,
  type Message,
  type MessagePage,
  messagePageSchema,
  messageSchema,
  type NewMessage,
  newMessageSchema,
} from './support/message';
export {
  CATEGORY_LABELS,
  type LinkableOrders,
  linkableOrdersSchema,
  MAX_MESSAGE_LENGTH,
  type NewTicket,
  newTicketSchema,
  type Ticket,
  type TicketCategory,
  ticketCategorySchema,
  type TicketList,
  ticketListSchema,
  ticketSchema,
  type TicketState,
} from './support/ticket';
export { type RelayCall, relayCallSchema } from './tracking/call';
export type { CustomerEvent } from './tracking/events';
export { FRESH_POSITION_S, LINK_LIFE_H, MAX_FEEDBACK_LENGTH, MAX_STARS } from './tracking/limits';
export { type NoticeFacts, type NoticeWording, wordNotice } from './tracking/noticeWording';
export {
  type Rating,
  ratingSchema,
  type RoadAhead,
  roadAheadSchema,
  type Tracking,
  type TrackingProgress,
  trackingSchema,
} from './tracking/tracking';
export { mayShowPosition } from './tracking/visibility';

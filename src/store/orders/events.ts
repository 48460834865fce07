import { refreshOrders } from '../api/refresh';
import { offerGone, ordersReceived } from '../slices/ordersSlice';
import { onSocketEvent } from '../socket';

onSocketEvent('offer', ({ order }) => ordersReceived({ orders: [order] }));

onSocketEvent('order_update', ({ orderId, order }) => (dispatch, getState) => {
  dispatch(order ? ordersReceived({ orders: [order] }) : offerGone({ orderId }));
  // News with no version is too weak to take an active order away.
  if (!order && getState().orders.known[orderId]) void dispatch(refreshOrders());
});

import { accountDeletionRoutes } from './routes/account-deletion.ts';
import { authRoutes } from './routes/auth.ts';
import { chatRoutes } from './routes/chat.ts';
import { checkoutRoutes } from './routes/checkouts.ts';
import { clientRoutes } from './routes/clients.ts';
import { earningsRoutes } from './routes/earnings.ts';
import { measurementSetRoutes } from './routes/measurement-sets.ts';
import { mediaRoutes } from './routes/media.ts';
import { notificationRoutes } from './routes/notifications.ts';
import { orderRoutes } from './routes/orders.ts';
import { postRoutes } from './routes/posts.ts';
import { problemReportRoutes } from './routes/problem-reports.ts';
import { productRoutes } from './routes/products.ts';
import { reviewRoutes } from './routes/reviews.ts';
import { savedItemRoutes } from './routes/saved-items.ts';
import { searchRoutes } from './routes/search.ts';
import { storeRoutes } from './routes/stores.ts';
import { systemRoutes } from './routes/system.ts';
import { ticketRoutes } from './routes/tickets.ts';
import { userRoutes } from './routes/users.ts';
import { wishlistRoutes } from './routes/wishlists.ts';

/** Every HTTP route of the API. The server and the app's client are both driven by it. */
export const routes = {
  ...accountDeletionRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...checkoutRoutes,
  ...clientRoutes,
  ...earningsRoutes,
  ...measurementSetRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...postRoutes,
  ...problemReportRoutes,
  ...productRoutes,
  ...reviewRoutes,
  ...savedItemRoutes,
  ...searchRoutes,
  ...storeRoutes,
  ...systemRoutes,
  ...ticketRoutes,
  ...userRoutes,
  ...wishlistRoutes,
};

export type RouteName = keyof typeof routes;

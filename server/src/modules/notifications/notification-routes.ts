import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerNotificationRoutes(_router: Router, _context: Context): void {}

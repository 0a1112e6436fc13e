import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerReviewRoutes(_router: Router, _context: Context): void {}

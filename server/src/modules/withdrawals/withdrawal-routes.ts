import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerWithdrawalRoutes(_router: Router, _context: Context): void {}

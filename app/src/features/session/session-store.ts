import type { Role } from '@toile/contract';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import { type SessionUser, sessionUserSchema } from './session-user';
import { getCacheStorageKey } from '../../api/cache-persistence';
import type { DeviceServices, KeyValueStorage } from '../../services/device-services';
import { getOutboxStorageKey } from '../chat/outbox-store';
import { getPaymentAttemptsStorageKey } from '../checkout/payment-attempts';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

export interface Session {
  token: string;
  user: SessionUser;
}

/** The signed-in account and its mode. Both survive a restart, with or without a network. */
export class SessionStore {
  isRestored = false;
  session: Session | null = null;
  private isTokenRejected = false;
  private isRevocationRequested = false;

  constructor(private readonly services: DeviceServices) {
    makeAutoObservable<this, 'services'>(this, { services: false, session: observableRef });
  }

  /** Whether the server ended the last session without the user having asked for that. */
  get isSessionExpired(): boolean {
    return this.isTokenRejected && !this.isRevocationRequested;
  }

  /** An unreadable stored session counts as signed out. */
  async restoreSession(): Promise<void> {
    const session = await this.readStoredSession().catch(() => null);
    runInAction(() => {
      this.session = session;
      this.isRestored = true;
    });
  }

  async startSession(session: Session): Promise<void> {
    await this.services.secureStorage.setItem(TOKEN_KEY, session.token);
    await this.services.storage.setItem(USER_KEY, JSON.stringify(session.user));
    runInAction(() => {
      this.session = session;
      this.isTokenRejected = false;
      this.isRevocationRequested = false;
    });
  }

  /** Takes the server's copy of the user, except `mode`, which belongs to this phone. */
  updateUser(user: SessionUser): void {
    if (this.session?.user.id !== user.id) return;
    this.replaceUser({ ...user, mode: this.session.user.mode });
  }

  setMode(mode: Role): void {
    if (this.session) this.replaceUser({ ...this.session.user, mode });
  }

  /** Set before a request that revokes the token: the socket closes before its response arrives. */
  setRevocationRequested(isRequested: boolean): void {
    this.isRevocationRequested = isRequested;
  }

  /** Ends the session because the server rejected `token`. */
  async expireSession(token: string): Promise<void> {
    if (this.session?.token !== token) return;
    this.isTokenRejected = true;
    await this.endSession(token);
  }

  /** Erases the account's data from the phone, unless `token` is of an earlier session. */
  async endSession(token: string): Promise<void> {
    if (this.session?.token !== token) return;
    const { secureStorage, storage, photos, push } = this.services;
    const userId = this.session.user.id;
    this.session = null;
    await Promise.all([
      secureStorage.removeItem(TOKEN_KEY),
      storage.removeItem(USER_KEY),
      storage.removeItem(getCacheStorageKey(userId)),
      storage.removeItem(getOutboxStorageKey(userId)),
      storage.removeItem(getPaymentAttemptsStorageKey(userId)),
      photos.clearImageCache(),
      push.clearNotifications(),
    ]);
  }

  /** Ignores writes once the session of `token` has ended, so none restores what was erased. */
  createSessionStorage(token: string): KeyValueStorage {
    const { storage } = this.services;
    return {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: async (key, value) => {
        if (this.session?.token === token) await storage.setItem(key, value);
      },
    };
  }

  private replaceUser(user: SessionUser): void {
    if (!this.session) return;
    this.session = { token: this.session.token, user };
    void this.services.storage.setItem(USER_KEY, JSON.stringify(user));
  }

  private async readStoredSession(): Promise<Session | null> {
    const [token, userJson] = await Promise.all([
      this.services.secureStorage.getItem(TOKEN_KEY),
      this.services.storage.getItem(USER_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token can exist without a user.
    if (token === null || userJson === null) return null;
    return { token, user: sessionUserSchema.parse(JSON.parse(userJson)) };
  }
}

import {Injectable} from '@nestjs/common';
import {JwtService} from '@nestjs/jwt';
import {createHmac, randomUUID} from 'node:crypto';

import {SessionsRepository} from './sessions.repository.ts';
import type {AuthorizationCodeGrant, TokenResponse} from './sessions.schemas.ts';
import {addHours, getCurrentTime} from '../../../core/common/time.ts';
import type {Credential} from '../accounts/passwords.ts';
import type {SessionUser} from '../common/actor.ts';
import {ApiError, createFieldError} from '../common/api-error.ts';
import {generateToken, hashSecret} from '../common/secrets.ts';
import {ServerConfig} from '../config/server-config.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const AUTHORIZATION_CODE_LIFETIME_HOURS = 10 / 60;
const REFRESH_TOKEN_LIFETIME_HOURS = 90 * 24;

@Injectable()
export class SessionsService {
  constructor(
    private readonly config: ServerConfig,
    private readonly jwt: JwtService,
    private readonly repository: SessionsRepository,
  ) {}

  async createAuthorizationCode(
    credential: Credential,
    redirectUri: string,
    codeChallenge: string,
  ): Promise<string> {
    const code = generateToken();
    const isStored = await this.repository.insertAuthorizationCode(credential, {
      codeHash: hashSecret(code),
      redirectUri,
      codeChallenge,
      expiresAt: addHours(getCurrentTime(), AUTHORIZATION_CODE_LIFETIME_HOURS),
    });
    if (!isStored) {
      throw createFieldError('password', 'wrong_password', 'password was changed during sign-in');
    }
    return code;
  }

  async exchangeAuthorizationCode(grant: AuthorizationCodeGrant): Promise<TokenResponse> {
    const refreshToken = generateToken();
    const code = {
      codeHash: hashSecret(grant.code),
      redirectUri: grant.redirect_uri,
      codeChallenge: hashSecret(grant.code_verifier),
    };
    const session = {
      id: randomUUID(),
      refreshTokenHash: hashSecret(refreshToken),
      expiresAt: addHours(getCurrentTime(), REFRESH_TOKEN_LIFETIME_HOURS),
    };
    if (!(await this.repository.exchangeAuthorizationCode(code, session))) {
      throw new ApiError(
        'unauthenticated',
        'code is used or expired, or does not match redirect_uri and code_verifier',
      );
    }
    return this.issueTokens(session.id, refreshToken);
  }

  /**
   * A token stays valid until its successor is used, and the successor is derived from it. A refresh
   * that is repeated, delayed or sent twice therefore always gives the same refresh token.
   */
  async refreshSession(refreshToken: string): Promise<TokenResponse> {
    const nextRefreshToken = createHmac('sha256', this.config.jwtSecret)
      .update(`refresh_token ${refreshToken}`)
      .digest('base64url');
    const sessionId = await this.repository.rotateRefreshToken({
      previousRefreshTokenHash: hashSecret(refreshToken),
      refreshTokenHash: hashSecret(nextRefreshToken),
      expiresAt: addHours(getCurrentTime(), REFRESH_TOKEN_LIFETIME_HOURS),
    });
    if (!sessionId) {
      throw new ApiError('unauthenticated', 'refresh_token is unknown, expired or revoked');
    }
    return this.issueTokens(sessionId, nextRefreshToken);
  }

  async findSessionUser(accessToken: string): Promise<SessionUser | undefined> {
    const claims = await this.jwt.verifyAsync<{sid: string}>(accessToken).catch(() => undefined);
    return claims && this.repository.findSessionUser(claims.sid);
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  private issueTokens(sessionId: string, refreshToken: string): TokenResponse {
    return {
      access_token: this.jwt.sign({sid: sessionId}, {expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS}),
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_token: refreshToken,
    };
  }
}

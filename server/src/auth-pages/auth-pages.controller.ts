import {
  applyDecorators,
  Body,
  Controller,
  Get,
  HttpStatus,
  Post,
  Query,
  Redirect,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import {ApiConsumes, ApiDefaultResponse, ApiOkResponse, ApiResponse} from '@nestjs/swagger';

import {type AuthorizationQuery, authorizationQuerySchema} from './auth-pages.schemas.ts';
import {AuthorizationQueryGuard} from './authorization-query.guard.ts';
import type {PageName} from './page-definitions.ts';
import {PageExceptionFilter} from './page-exception.filter.ts';
import {renderFormPage} from './page-templates.ts';
import {
  type PasswordResetForm,
  passwordResetFormSchema,
  type SignInForm,
  signInFormSchema,
  type SignUpForm,
  signUpFormSchema,
} from '../accounts/accounts.schemas.ts';
import {AccountsService} from '../accounts/accounts.service.ts';
import type {Credential} from '../accounts/passwords.ts';
import {Public} from '../common/access.decorators.ts';
import {RateLimited} from '../rate-limit/rate-limited.decorator.ts';
import {SessionsService} from '../sessions/sessions.service.ts';

const HTML_RESPONSE = {content: {'text/html': {schema: {type: 'string'}}}};

interface Redirection {
  url: string;
}

function FormPage(pageName: PageName): MethodDecorator {
  return applyDecorators(
    Get(pageName),
    UseFilters(new PageExceptionFilter(pageName)),
    ApiOkResponse(HTML_RESPONSE),
  );
}

function FormSubmission(pageName: PageName): MethodDecorator {
  return applyDecorators(
    Post(pageName),
    Redirect(undefined, HttpStatus.SEE_OTHER),
    RateLimited(),
    UseFilters(new PageExceptionFilter(pageName)),
    ApiConsumes('application/x-www-form-urlencoded'),
    ApiResponse({status: HttpStatus.SEE_OTHER, description: 'To redirect_uri with code and state'}),
  );
}

@Controller('auth')
@Public()
@UseGuards(AuthorizationQueryGuard)
@ApiDefaultResponse(HTML_RESPONSE)
export class AuthPagesController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
  ) {}

  @FormPage('sign-in')
  showSignInPage(@Query({schema: authorizationQuerySchema}) query: AuthorizationQuery): string {
    return renderFormPage('sign-in', query);
  }

  @FormSubmission('sign-in')
  async signIn(
    @Query({schema: authorizationQuerySchema}) query: AuthorizationQuery,
    @Body({schema: signInFormSchema}) form: SignInForm,
  ): Promise<Redirection> {
    return this.redirectToApp(query, await this.accounts.verifyCredentials(form));
  }

  @FormPage('sign-up')
  showSignUpPage(@Query({schema: authorizationQuerySchema}) query: AuthorizationQuery): string {
    return renderFormPage('sign-up', query);
  }

  @FormSubmission('sign-up')
  async signUp(
    @Query({schema: authorizationQuerySchema}) query: AuthorizationQuery,
    @Body({schema: signUpFormSchema}) form: SignUpForm,
  ): Promise<Redirection> {
    return this.redirectToApp(query, await this.accounts.createAccount(form));
  }

  @FormPage('reset')
  showResetPage(@Query({schema: authorizationQuerySchema}) query: AuthorizationQuery): string {
    return renderFormPage('reset', query);
  }

  @FormSubmission('reset')
  async resetPassword(
    @Query({schema: authorizationQuerySchema}) query: AuthorizationQuery,
    @Body({schema: passwordResetFormSchema}) form: PasswordResetForm,
  ): Promise<Redirection> {
    return this.redirectToApp(query, await this.accounts.resetPassword(form));
  }

  private async redirectToApp(
    query: AuthorizationQuery,
    credential: Credential,
  ): Promise<Redirection> {
    const {redirect_uri: redirectUri, code_challenge: codeChallenge, state} = query;
    const code = await this.sessions.createAuthorizationCode(
      credential,
      redirectUri,
      codeChallenge,
    );
    const url = new URL(redirectUri);
    url.searchParams.set('code', code);
    if (state !== undefined) {
      url.searchParams.set('state', state);
    }
    return {url: url.href};
  }
}

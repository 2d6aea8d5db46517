import {MIN_PASSWORD_LENGTH} from '../../../core/account/accountSchemas.ts';

export type PageName = 'sign-in' | 'sign-up' | 'reset';

export interface FieldDefinition {
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  autocapitalize: 'none' | 'words' | 'characters';
  hint?: string;
  /** Shown for an error code that `ERROR_TEXTS` does not list. */
  invalidText: string;
}

export interface PageDefinition {
  title: string;
  introduction: string;
  fields: FieldDefinition[];
  submitLabel: string;
  links: {page: PageName; label: string}[];
}

export const ERROR_TEXTS: Partial<Record<string, string>> = {
  too_big: 'This is too long.',
  invalid_character: 'This has a character that cannot be used.',
  email_in_use: 'This email already has an account. Sign in instead.',
  wrong_password: 'Wrong email or password.',
  wrong_code: 'Invalid or expired code',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  database_unavailable: 'Noonmark is unavailable right now. Try again in a moment.',
};

const EMAIL_FIELD: FieldDefinition = {
  name: 'email',
  label: 'Email',
  type: 'email',
  autocomplete: 'username',
  autocapitalize: 'none',
  invalidText: 'Enter a valid email address.',
};

const PASSWORD_FIELD: FieldDefinition = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'current-password',
  autocapitalize: 'none',
  invalidText: 'Enter your password.',
};

const NEW_PASSWORD_FIELD: FieldDefinition = {
  ...PASSWORD_FIELD,
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  invalidText: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
};

const NAME_FIELD: FieldDefinition = {
  name: 'displayName',
  label: 'Name',
  type: 'text',
  autocomplete: 'name',
  autocapitalize: 'words',
  invalidText: 'Enter your name.',
};

const RESET_CODE_FIELD: FieldDefinition = {
  name: 'resetCode',
  label: 'Reset code',
  type: 'text',
  autocomplete: 'one-time-code',
  autocapitalize: 'characters',
  invalidText: 'Enter the code that you were given.',
};

export const PAGES: Record<PageName, PageDefinition> = {
  'sign-in': {
    title: 'Sign in',
    introduction: 'Continue to your company’s fleet.',
    fields: [EMAIL_FIELD, PASSWORD_FIELD],
    submitLabel: 'Sign in',
    links: [
      {page: 'sign-up', label: 'Create an account'},
      {page: 'reset', label: 'Forgot your password?'},
    ],
  },
  'sign-up': {
    title: 'New account',
    introduction: 'Next, you create a company or join one with an invite code.',
    fields: [NAME_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD],
    submitLabel: 'Create account',
    links: [{page: 'sign-in', label: 'I already have an account'}],
  },
  reset: {
    title: 'Reset your password',
    introduction:
      'Ask your company’s admin for a code. If you are an admin, ask whoever runs your Noonmark server.',
    fields: [EMAIL_FIELD, RESET_CODE_FIELD, {...NEW_PASSWORD_FIELD, label: 'New password'}],
    submitLabel: 'Set new password',
    links: [{page: 'sign-in', label: 'Back to sign-in'}],
  },
};

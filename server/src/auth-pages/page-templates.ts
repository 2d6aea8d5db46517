import escapeHtml from 'escape-html';

import type {AuthorizationQuery} from './auth-pages.schemas.ts';
import {ERROR_TEXTS, type FieldDefinition, type PageName, PAGES} from './page-definitions.ts';
import type {ApiErrorBody} from '../common/api-error.schemas.ts';

interface RefusedSubmission {
  values: Record<string, unknown>;
  error: ApiErrorBody;
}

/** Every URL is relative, so that the pages also work behind a path prefix. */
function renderDocument(title: string, introduction: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0B2540">
    <title>${title} · Noonmark</title>
    <link rel="icon" href="assets/mark.svg">
    <link rel="stylesheet" href="assets/auth.css">
  </head>
  <body>
    <header><div><img src="assets/mark.svg" alt="" width="48" height="42">Noonmark</div></header>
    <main>
      <h1>${title}</h1>
      <p class="introduction">${introduction}</p>
      ${contentHtml}
    </main>
  </body>
</html>`;
}

function renderField(field: FieldDefinition, submission?: RefusedSubmission): string {
  const {name, label, type, autocomplete, autocapitalize, hint = ''} = field;
  const value = type === 'password' ? '' : submission?.values[name];
  const fieldError = submission?.error.fieldErrors?.find(({path}) => path === name);
  const message = fieldError ? (ERROR_TEXTS[fieldError.code] ?? field.invalidText) : hint;
  return `
        <div class="field">
          <label for="${name}">${label}</label>
          <input id="${name}" name="${name}" type="${type}" required spellcheck="false"
            autocomplete="${autocomplete}" autocapitalize="${autocapitalize}" autocorrect="off"
            value="${typeof value === 'string' ? escapeHtml(value) : ''}"
            aria-describedby="${name}-message"${fieldError ? ' aria-invalid="true" autofocus' : ''}>
          <p id="${name}-message">${message}</p>
        </div>`;
}

function renderFormError({code, fieldErrors}: ApiErrorBody): string {
  const message = ERROR_TEXTS[code] ?? 'Something went wrong. Try again.';
  return fieldErrors ? '' : `<p class="form-error" role="alert">${message}</p>`;
}

export function renderFormPage(
  pageName: PageName,
  query: AuthorizationQuery,
  submission?: RefusedSubmission,
): string {
  const {title, introduction, fields, submitLabel, links} = PAGES[pageName];
  const search = escapeHtml(new URLSearchParams(query).toString());
  const linksHtml = links.map(({page, label}) => `<a href="${page}?${search}">${label}</a>`);
  return renderDocument(
    title,
    introduction,
    `<form method="post" action="${pageName}?${search}" novalidate>
        ${submission ? renderFormError(submission.error) : ''}
        ${fields.map(field => renderField(field, submission)).join('')}
        <button type="submit">${submitLabel}</button>
      </form>
      <nav>${linksHtml.join('')}</nav>`,
  );
}

export function renderInvalidLinkPage(): string {
  return renderDocument(
    'This link does not work',
    'Close this page and sign in again from the Noonmark app.',
    '',
  );
}

import {Catch} from '@nestjs/common';
import type {Response} from 'express';

import type {AuthorizationQuery} from './auth-pages.schemas.ts';
import type {PageName} from './page-definitions.ts';
import {renderFormPage, renderInvalidLinkPage} from './page-templates.ts';
import type {ApiErrorBody} from '../common/api-error.schemas.ts';
import {ApiExceptionFilter} from '../common/api-exception.filter.ts';

/** Answers a refused submission with its form, which keeps the typed values but a password. */
@Catch()
export class PageExceptionFilter extends ApiExceptionFilter {
  constructor(private readonly pageName: PageName) {
    super();
  }

  protected override sendError(response: Response, error: ApiErrorBody): void {
    const query: AuthorizationQuery | undefined = response.locals.authorizationQuery;
    const values = response.req.body ?? {};
    response.send(
      query ? renderFormPage(this.pageName, query, {values, error}) : renderInvalidLinkPage(),
    );
  }
}

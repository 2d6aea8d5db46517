import {Body, Post} from '@nestjs/common';
import {ApiCreatedResponse} from '@nestjs/swagger';

import {companyBodySchema, type CompanyInput} from './companies.schemas.ts';
import {CompaniesService} from './companies.service.ts';
import {type Profile, profileSchema} from '../accounts/accounts.schemas.ts';
import {CompanyOptional, CurrentUser} from '../common/access.decorators.ts';
import type {SessionUser} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';

@ApiController('companies')
export class CompaniesController {
  constructor(private readonly companies: CompaniesService) {}

  @Post()
  @CompanyOptional()
  @ApiCreatedResponse({standardSchema: profileSchema})
  createCompany(
    @CurrentUser() user: SessionUser,
    @Body({schema: companyBodySchema}) input: CompanyInput,
  ): Promise<Profile> {
    return this.companies.createCompany(user, input);
  }
}

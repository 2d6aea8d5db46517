import {Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {z} from 'zod';

import {Public} from '../common/access.decorators.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {DatabaseService} from '../database/database.service.ts';

const healthSchema = z.object({status: z.literal('ok')}).meta({id: 'Health'});

@ApiController('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  @Public()
  @ApiOkResponse({standardSchema: healthSchema})
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.checkConnection();
    return {status: 'ok'};
  }
}

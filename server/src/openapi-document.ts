import {NestFactory} from '@nestjs/core';
import {DocumentBuilder, type OpenAPIObject, SwaggerModule} from '@nestjs/swagger';

import {AppModule} from './app.module.ts';
import {parseServerConfig} from './config/server-config.ts';

/** Preview mode instantiates no provider, so this needs no configuration and no database. */
export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const appModule = AppModule.register(() => parseServerConfig(process.env));
  const app = await NestFactory.create(appModule, {preview: true, logger: ['error']});
  const baseDocument = new DocumentBuilder()
    .setTitle('Noonmark API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  return SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}

import { Controller } from '@nestjs/common';
import type { RouteOutput } from '@wirehand/core';
import { DataSource } from 'typeorm';
import { Endpoint } from '../http/endpoint.ts';
import { ServiceUnavailableError } from '../http/errors.ts';
import { buildOpenApiDocument } from './openapi.ts';

@Controller()
export class SystemController {
  private openApiDocument?: RouteOutput<'getOpenApiDocument'>;

  constructor(private readonly dataSource: DataSource) {}

  @Endpoint('getHealth')
  getHealth(): RouteOutput<'getHealth'> {
    return { status: 'ok' };
  }

  @Endpoint('getReadiness')
  async getReadiness(): Promise<RouteOutput<'getReadiness'>> {
    await this.dataSource.query('SELECT 1').catch(() => {
      throw new ServiceUnavailableError('The database is not answering.');
    });
    return { status: 'ok' };
  }

  @Endpoint('getOpenApiDocument')
  getOpenApiDocument(): RouteOutput<'getOpenApiDocument'> {
    return (this.openApiDocument ??= buildOpenApiDocument());
  }
}

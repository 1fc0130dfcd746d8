import type { Server } from 'node:http';
import { Injectable, type OnApplicationShutdown, type OnModuleDestroy } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

/** Shorter than the 30 s after which supervisors commonly send SIGKILL. */
export const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 250;

/** Bounds the shutdown: Node waits for every connection, even that of a stalled upload. */
@Injectable()
export class ConnectionDrainer implements OnModuleDestroy, OnApplicationShutdown {
  private timers: NodeJS.Timeout[] = [];

  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleDestroy(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    this.timers = [
      // A reply that began before the signal leaves its connection open for reuse.
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
      setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS),
    ];
  }

  onApplicationShutdown(): void {
    for (const timer of this.timers) clearTimeout(timer);
  }
}

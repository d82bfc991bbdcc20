export interface RateLimitTables {
  rateLimits: { key: string; requestCount: number; expiresAt: Date };
}

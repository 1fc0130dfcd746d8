import { onTestFinished, test } from 'vitest';
import { createTestApp } from './support/test-app.js';

test('answers 200 when the database answers', async () => {
  const api = await createTestApp();
  onTestFinished(api.close);

  await api.request.get('/health').expect(200, { status: 'ok' });
});

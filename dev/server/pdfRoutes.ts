import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { chromium } from 'playwright-core';
import { z } from 'zod';

import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;
const MAX_BODY_BYTES = 2 * 1024 * 1024;

const printJobSchema = z.strictObject({
  html: z.string(),
  widthPt: z.number().positive(),
  heightPt: z.number().positive(),
});

/** The document can neither run scripts nor load anything. */
const printToPdf = async ({
  html,
  widthPt,
  heightPt,
}: z.infer<typeof printJobSchema>): Promise<Buffer> => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
};

/** Stands in for expo-print in the browser build. */
export const pdfRoutes: FastifyPluginCallbackZod = (app, _options, done) => {
  app.post(
    '/dev/pdf',
    { schema: { body: printJobSchema }, bodyLimit: MAX_BODY_BYTES },
    async ({ body }, reply) => {
      const pdf = await printToPdf(body);
      return reply.type('application/pdf').send(pdf);
    },
  );
  done();
};

import { z } from 'zod';

const htmlFieldSchema = z.object({ value: z.coerce.string() }).optional();

const imageInfoSchema = z.object({
  mime: z.string().optional(),
  /** Absent when Commons cannot scale the file. */
  thumburl: z.url().optional(),
  extmetadata: z
    .object({
      Artist: htmlFieldSchema,
      Attribution: htmlFieldSchema,
      LicenseShortName: htmlFieldSchema,
    })
    // MediaWiki serializes empty metadata as an array.
    .catch({}),
});
export type CommonsImageInfo = z.infer<typeof imageInfoSchema>;

const titleMappingsSchema = z.array(z.object({ from: z.string(), to: z.string() })).default([]);

/** The parts of a `prop=imageinfo` response (`formatversion=1`) that the import reads. */
export const commonsResponseSchema = z.union([
  z.object({ error: z.object({ code: z.string(), info: z.string() }) }),
  z.object({
    query: z.object({
      normalized: titleMappingsSchema,
      redirects: titleMappingsSchema,
      pages: z.record(
        z.string(),
        z.object({ title: z.string(), imageinfo: z.array(imageInfoSchema).default([]) }),
      ),
    }),
  }),
]);
export type CommonsResponse = z.infer<typeof commonsResponseSchema>;

import * as z from 'zod';

/** The base map's vector tiles, each at `/tiles/{version}/{z}/{x}/{y}`. */
const tilesetSchema = z.object({
  version: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
});
export type Tileset = z.infer<typeof tilesetSchema>;

export const baseMapSchema = z.object({
  /** Null until a map file has been cut. */
  tileset: tilesetSchema.nullable(),
  /** Whether newer tiles are on their way. */
  cutting: z.boolean(),
});
export type BaseMap = z.infer<typeof baseMapSchema>;

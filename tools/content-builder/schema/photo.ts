import { z } from 'zod';

const CROP_PATTERN = /^(\d+)x(\d+)\+(\d+)\+(\d+)$/;

const cropSchema = z
  .string()
  .regex(CROP_PATTERN, 'expected WIDTHxHEIGHT+LEFT+TOP, for example "800x1000+40+0"')
  .transform((geometry) => {
    const [width = 0, height = 0, left = 0, top = 0] = geometry.split(/[x+]/).map(Number);
    return { width, height, left, top };
  })
  .refine(({ width, height }) => width > 0 && height > 0, 'width and height must be positive');

const polygonSchema = z.array(z.tuple([z.number(), z.number()])).min(3);

export const SHAPE_NAMES = [
  'circle',
  'oval',
  'square',
  'rectangle',
  'triangle',
  'diamond',
  'pentagon',
  'hexagon',
  'octagon',
  'star',
  'heart',
  'crescent',
  'cross',
  'arrow',
  'semicircle',
] as const;

const photoSchema = z
  .strictObject({
    /** The name of an entry in content/packages. Without it, `path` is relative to the project. */
    package: z.string().optional(),
    path: z.string().min(1),
    license: z.string().optional(),
    author: z.string().optional(),
    sourceUrl: z.url().optional(),
    fit: z.enum(['cover', 'extend', 'cutout', 'group', 'shape']).default('cover'),
    crop: cropSchema.optional(),
    /** Keeps the pixels inside the polygon (source coordinates) or the crop's inscribed ellipse. */
    mask: z.union([polygonSchema, z.literal('ellipse')]).optional(),
    /** Makes the pixels inside each polygon (source coordinates) transparent. */
    erase: z.array(polygonSchema).optional(),
    /** The color distance up to which a pixel connected to the border becomes transparent. */
    removeBackground: z.number().min(1).max(200).optional(),
    /** Source pixels to remove along the alpha edge, for a cut-out with a fringe. */
    erode: z.number().min(0).max(6).optional(),
    mirror: z.boolean().optional(),
    rotate: z.number().min(-180).max(180).optional(),
    brightness: z.number().min(0.5).max(2).optional(),
    saturation: z.number().min(0).max(2).optional(),
    /** How `extend` fills the frame outside the crop. */
    fill: z.enum(['blur', 'edge', 'mirror', 'tint']).optional(),
    /** Replaces the deck's tint behind a cut-out. */
    background: z
      .string()
      .regex(/^#[0-9A-Fa-f]{6}$/, 'expected #RRGGBB')
      .optional(),
    /** The fraction of the frame that a cut-out spans. */
    span: z.number().min(0.55).max(0.98).optional(),
    count: z.int().min(2).max(10).optional(),
    shape: z.enum(SHAPE_NAMES).optional(),
  })
  .refine((photo) => photo.package === undefined || photo.license !== undefined, {
    path: ['license'],
    error: 'required when "package" is set',
  })
  .refine((photo) => (photo.fit === 'group') === (photo.count !== undefined), {
    path: ['count'],
    error: 'required when "fit" is "group", and invalid otherwise',
  })
  .refine((photo) => (photo.fit === 'shape') === (photo.shape !== undefined), {
    path: ['shape'],
    error: 'required when "fit" is "shape", and invalid otherwise',
  });

/** A string is shorthand for the project's own photo at that path, cropped to the frame. */
export const photoFieldSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { path: value } : value),
  photoSchema,
);

export type Photo = z.infer<typeof photoSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Polygon = z.infer<typeof polygonSchema>;
export type ShapeName = (typeof SHAPE_NAMES)[number];

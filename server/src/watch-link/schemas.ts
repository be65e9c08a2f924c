import { z } from 'zod';
import type { ParseResult } from '../../../shared/domain/input/parseResult';
import { parseRemotePassword } from '../../../shared/domain/input/remotePassword';
import { parseSystemName } from '../../../shared/domain/input/systemName';
import { watchSettingsSchema } from '../../../shared/domain/watch/watchState';

const MAX_ADAPTER_ID_LENGTH = 64;

function createTextSchema(parse: (text: string) => ParseResult<string, string>): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (!result.isValid) {
      context.addIssue(`Invalid with ${result.error}`);
      return z.NEVER;
    }
    return result.value;
  });
}

const credentialsSchema = z
  .object({ systemName: createTextSchema(parseSystemName), password: createTextSchema(parseRemotePassword) })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

/** The stored form. `adapterId` is the MAC address that answered at linking. */
export const pinnedCredentialsSchema = z.object({
  systemName: z.string(),
  password: z.string(),
  adapterId: z.string(),
});
export type PinnedCredentials = z.infer<typeof pinnedCredentialsSchema>;

export const createLinkRequestSchema = z
  .object({
    credentials: credentialsSchema,
    settings: watchSettingsSchema,
    adapterId: z
      .string()
      .max(MAX_ADAPTER_ID_LENGTH)
      .nullish()
      .meta({ description: 'The adapter that the phone knows. Any other receives no password.' }),
  })
  .meta({ id: 'CreateLinkRequest' });
export type CreateLinkRequest = z.infer<typeof createLinkRequestSchema>;

export const createdLinkSchema = z
  .object({ linkId: z.uuid(), relayToken: z.string() })
  .meta({ id: 'CreatedLink' });
export type CreatedLink = z.infer<typeof createdLinkSchema>;

export const updateLinkRequestSchema = z
  .object({
    linkId: z.uuid(),
    credentials: credentialsSchema.optional(),
    settings: watchSettingsSchema.optional(),
  })
  .refine(({ credentials, settings }) => credentials ?? settings, {
    path: ['settings'],
    message: 'Required without credentials',
  })
  .meta({ id: 'UpdateLinkRequest' });
export type UpdateLinkRequest = z.infer<typeof updateLinkRequestSchema>;

export const revokeQuerySchema = z.object({
  linkId: z.uuid().optional().meta({ description: 'Revokes the link only if it has this id' }),
});

const linkSchema = z
  .object({
    linkId: z.uuid(),
    linkedAt: z.iso.datetime(),
    lastContactAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'The latest relay request, to the minute' }),
    isPasswordRejected: z
      .boolean()
      .meta({ description: 'The relay stays disconnected until it receives credentials' }),
  })
  .meta({ id: 'Link' });
export type Link = z.infer<typeof linkSchema>;

export const linkParamsSchema = z.object({ linkId: z.uuid() });

export const linkStatusSchema = z.object({ isActive: z.boolean() }).meta({ id: 'LinkStatus' });

export const linkLookupSchema = z
  .object({ link: z.union([linkSchema, z.null()]) })
  .meta({ id: 'LinkLookup' });

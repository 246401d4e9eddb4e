import { Check, Column, Entity, type EntityManager, PrimaryColumn } from 'typeorm';

export const PLATFORM_SETTINGS_ID = 1;

/** The single row of settings that admins edit. A migration inserts it. */
@Entity('platform_settings')
@Check('platform_settings_single_row', `id = ${PLATFORM_SETTINGS_ID}`)
export class PlatformSettings {
  @PrimaryColumn('integer') id!: number;
  @Column('integer', { default: 2500 }) minimumRateCents!: number;
  @Column('text', { nullable: true }) safetyCourseUrl!: string | null;
  @Column('text', { nullable: true }) helpUrl!: string | null;
  @Column('text', { nullable: true }) supportEmail!: string | null;
  @Column('text', { nullable: true }) supportPhone!: string | null;
}

export async function readPlatformSettings(
  manager: EntityManager,
): Promise<Omit<PlatformSettings, 'id'>> {
  const { id: _id, ...settings } = await manager.findOneByOrFail(PlatformSettings, {
    id: PLATFORM_SETTINGS_ID,
  });
  return settings;
}

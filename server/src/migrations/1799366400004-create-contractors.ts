import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateContractors1799366400004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "signatures" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid NOT NULL,
        "revision" integer NOT NULL,
        "user_id" uuid NOT NULL,
        "email" text NOT NULL,
        "signer_name" text NOT NULL,
        "ip_address" text NOT NULL,
        "agreement_version" text NOT NULL,
        "text_hash" text NOT NULL,
        "pdf" bytea NOT NULL,
        "signed_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_f56eb3cd344ce7f9ae28ce814eb" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "signatures_by_contractor" ON "signatures" ("contractor_id", "revision");
      ALTER TABLE "signatures" ADD CONSTRAINT "FK_f412d5de3074f7fdaad1f7109ab"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "signatures" ADD CONSTRAINT "FK_c93e294b75e34b850a599a51e2c"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "signatures"');
  }
}

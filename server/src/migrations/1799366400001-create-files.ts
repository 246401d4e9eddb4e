import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFiles1799366400001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "stored_files" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid,
        "name" text NOT NULL,
        "content_type" text NOT NULL,
        "content" bytea NOT NULL,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_5d5be862bf53851c1794b4adf4e" PRIMARY KEY ("id")
      );
      CREATE INDEX "stored_files_by_contractor" ON "stored_files" ("contractor_id");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "stored_files"');
  }
}

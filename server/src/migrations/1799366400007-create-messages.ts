import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateMessages1799366400007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "threads" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid NOT NULL,
        "job_id" uuid,
        "external_channel_id" text NOT NULL,
        "last_sequence" integer NOT NULL DEFAULT '0',
        "last_message_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "is_awaiting_admin" boolean NOT NULL DEFAULT false,
        "admin_read_sequence" integer NOT NULL DEFAULT '0',
        "shop_read_sequence" integer NOT NULL DEFAULT '0',
        CONSTRAINT "PK_d8a74804c34fc3900502cd27275" PRIMARY KEY ("id")
      );
      CREATE INDEX "threads_for_admins" ON "threads" ("is_awaiting_admin", "last_message_at", "id");
      CREATE INDEX "threads_by_contractor" ON "threads" ("contractor_id", "last_message_at", "id");
      CREATE UNIQUE INDEX "threads_by_channel" ON "threads" ("external_channel_id");
      CREATE TABLE "messages" (
        "id" uuid NOT NULL,
        "thread_id" uuid NOT NULL,
        "sequence" integer NOT NULL,
        "sender_id" uuid NOT NULL,
        "text" text,
        "image_file_id" uuid,
        "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
      );
      CREATE INDEX "messages_by_image" ON "messages" ("image_file_id")
        WHERE image_file_id IS NOT NULL;
      CREATE UNIQUE INDEX "messages_by_thread" ON "messages" ("thread_id", "sequence");
      CREATE TABLE "thread_reads" (
        "thread_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "sequence" integer NOT NULL,
        CONSTRAINT "PK_21fb598bdd8f46af57ee725b172" PRIMARY KEY ("thread_id", "user_id")
      );
      ALTER TABLE "threads" ADD CONSTRAINT "FK_fdc476efa73b2728cea18da4377"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "threads" ADD CONSTRAINT "FK_3f50dc0ae1c74b8989491bb5286"
        FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_bb3af7f695d50083e6523290d41"
        FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22"
        FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_34d02bb4c6ad2f1a21f5f8ac97a"
        FOREIGN KEY ("image_file_id") REFERENCES "stored_files"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "thread_reads" ADD CONSTRAINT "FK_cd09dab00ef27d7014d49cdde7f"
        FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "thread_reads" ADD CONSTRAINT "FK_f43cce923ead83fc3e1201cf160"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "messages", "thread_reads", "threads"');
  }
}

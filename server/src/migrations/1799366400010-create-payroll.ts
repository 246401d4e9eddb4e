import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePayroll1799366400010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('');
  }
}

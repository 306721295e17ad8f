import { parse } from 'csv-parse/sync';
import { extractPdfPages } from './pdfText.js';
import { pool } from './testServer.js';

export async function getPdfPages(member, path, query = {}) {
  const response = await member.client
    .get(path)
    .query(query)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  return extractPdfPages(response.body);
}

export async function getPdfText(member, path, query = {}) {
  return (await getPdfPages(member, path, query)).join(' ');
}

/** Returns the export's rows, keyed by column title. */
export async function getCsvRows(member, dataset, query = {}) {
  const response = await member.client.get(`/exports/${dataset}`).query(query).expect(200);
  return parse(response.text, { bom: true, columns: true });
}

/** Inserts `copyCount` extra records with the answers and completion time of `recordId`. */
export async function copyCheckRecord(recordId, copyCount) {
  const columns = `park_id, module_key, template_id, template_version, title, answers, note,
    failed_count, completed_by, completed_by_name, completed_at, received_at`;
  await pool.query(
    `INSERT INTO check_records (${columns}, is_extra, client_id)
     SELECT ${columns}, true, gen_random_uuid() FROM check_records, generate_series(1, $2)
     WHERE id = $1`,
    [recordId, copyCount],
  );
}

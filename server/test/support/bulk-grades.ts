/** Gives every active enrollment a B for each of the labels "Sample 01" to `assessmentCount`. */
export function buildBulkGradeStatement(assessmentCount: number): string {
  return `
    insert into academic_records (enrollment_id, label, grade, recorded_by)
    select id, 'Sample ' || to_char(number, 'FM00'), 'B',
      (select id from users where role = 'staff' limit 1)
    from enrollments, generate_series(1, ${assessmentCount}) as number
    where status = 'active'`;
}

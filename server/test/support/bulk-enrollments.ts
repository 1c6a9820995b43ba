interface BulkEnrollments {
  course: { id: string };
  status: string;
  studentCount: number;
}

/** One statement that enrolls `studentCount` new students, "Student 0001" first, in a course. */
export function buildBulkEnrollmentStatement({
  course,
  status,
  studentCount,
}: BulkEnrollments): string {
  return `
    with students as (
      insert into users (email, password_hash, full_name, role, search_text)
      select gen_random_uuid() || '@example.com', '', full_name, 'student', lower(full_name)
      from generate_series(1, ${studentCount}) as number,
        concat('Student ', to_char(number, 'FM0000')) as full_name
      returning id, full_name
    ), seats as (
      update courses set seats_taken = seats_taken + ${status === 'active' ? studentCount : 0}
      where id = '${course.id}'
    )
    insert into enrollments (course_id, student_id, status, applied_at)
    select '${course.id}', id, '${status}', now() + right(full_name, 4)::int * interval '1 ms'
    from students`;
}

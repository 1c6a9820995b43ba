-- The API takes these timestamps from the server's clock. Each statement uses the earlier results.

-- A number from 0 to `bound` - 1 that is the same on every run.
create function pg_temp.hash_key(key text, bound int) returns int
  return abs(hashtext(key) % bound);

-- A time from 09:00 to 17:00 on `day`.
create function pg_temp.pick_time(day date, time_zone text, key text) returns timestamptz
  return (day + time '09:00' + pg_temp.hash_key(key, 480) * interval '1 minute') at time zone time_zone;

create temporary table enrollment_terms as
  select enrollments.id, course_id, time_zone, intake_date, email || title as key,
    intake_date + duration_weeks * 7 as end_date, (now() at time zone time_zone)::date as today
  from enrollments
  join courses on courses.id = course_id
  join users on users.id = student_id;

update enrollments set decided_at = pg_temp.pick_time(
    case status
      when 'rejected' then today - 2
      else least(intake_date, today) - 10 - pg_temp.hash_key(key, 14)
    end, time_zone, key)
  from enrollment_terms terms where terms.id = enrollments.id and status <> 'applied';

update enrollments set applied_at = pg_temp.pick_time(
    case status when 'applied' then today else decided_at::date - 1 end - 1 - pg_temp.hash_key(key, 5),
    time_zone, reverse(key))
  from enrollment_terms terms where terms.id = enrollments.id;

update users set created_at = (select min(applied_at) - interval '30 days' from enrollments
  where student_id = users.id or role = 'staff');

update invitations
  set invited_at = invited_at - interval '3 days', expires_at = expires_at - interval '3 days';

-- A module takes a week, or less for a student who is ahead of the course.
update module_progress set completed_at = pg_temp.pick_time(
    start_date + least(7 * ordinal, (today - 1 - start_date) * ordinal / module_count)::int,
    time_zone, key || ordinal)
  from (
    select module_progress.id, time_zone, key, today,
      case when intake_date < today then intake_date else decided_at::date end as start_date,
      rank() over (partition by enrollment_id order by completed_at) as ordinal,
      count(*) over (partition by enrollment_id) as module_count
    from module_progress
    join enrollments on enrollments.id = enrollment_id
    join enrollment_terms terms on terms.id = enrollment_id
  ) completions where completions.id = module_progress.id;

-- A grade follows the due week of the milestone with its name, if there is one.
update academic_records set recorded_at = pg_temp.pick_time(
    least(today - 4, coalesce(
      (select intake_date + due_week * 7 + 1 + pg_temp.hash_key(key, 3) from milestones
        where milestones.course_id = terms.course_id and title = label),
      end_date - 21)),
    time_zone, key || label)
  from enrollment_terms terms where terms.id = enrollment_id;

update submissions set received_at = submitted_at + interval '1 minute';

update submissions set returned_at = (select max(created_at) + interval '5 minutes' from comments
    where submission_id = submissions.id and parent_id is null)
  where returned_at is not null;

update academic_records set recorded_at = returned_at
  from submissions where academic_record_id = academic_records.id;

update grade_revisions
  set recorded_at = records.recorded_at, replaced_at = records.recorded_at + interval '1 day'
  from academic_records records where records.id = grade_id;

update projects set updated_at = now() - ordinal ^ 2 * interval '23 hours'
  from (
    select id, rank() over (partition by owner_id order by updated_at desc) as ordinal from projects
  ) ranks where ranks.id = projects.id;

update portfolios set updated_at = now() - (2 + pg_temp.hash_key(title, 9)) * interval '1 day';

update notifications set created_at = least(created_at, case
  when type = 'announcement' then (select created_at from announcements where id = subject_id)
  when type = 'question' then (select created_at from questions where id = subject_id)
  when type = 'submission' then (select received_at from submissions where id = subject_id)
  when type = 'feedback' then (select returned_at from submissions where id = subject_id)
  when type in ('question_reply', 'submission_reply') then (select max(created_at) from comments
    where subject_id in (question_id, submission_id) and author_id = actor_id)
  when type = 'application' then (
    -- A read one of an open application is for the earlier, withdrawn one.
    select case when status = 'applied' and read_at is not null
      then now() - interval '24 days' else applied_at end
    from enrollments where id = subject_id)
  when type in ('enrollment_approved', 'enrollment_rejected')
    then (select decided_at from enrollments where id = subject_id)
  when type = 'grade_recorded' then (select recorded_at from academic_records where id = subject_id)
  when type in ('grade_corrected', 'remarks_changed')
    then (select max(replaced_at) from grade_revisions where grade_id = subject_id)
  when type = 'enrollment_withdrawn' then now() - interval '20 days'
  when type = 'content_changed' then now() - interval '1 day'
  when type = 'deadlines_moved' then now() - interval '5 hours'
end);

update notifications set read_at = created_at where created_at < now() - interval '3 days';

import type { Document } from '@/domain/document/schema';
import { listKeys } from '@/domain/primitives';
import { createServices, type Services } from '@/services/createServices';
import { subHours } from 'date-fns';
import { memoize } from 'es-toolkit';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { HOUSE_CONDITION_REPORT, WORKSHOP_CONDITION_REPORT } from './jobs/conditionReports';
import { buildDampCertificate } from './jobs/dampCertificate';
import { FLAT_SURVEY } from './jobs/flatSurvey';
import { TERRACE_SURVEY } from './jobs/terraceSurvey';
import { EXTRACT_FAN_CERTIFICATE, HEAT_RECOVERY_CERTIFICATE } from './jobs/ventilationCertificates';
import { storeSamplePhoto, type SampleImageName } from './sampleImages';
import type { SampleJob } from './sampleJob';
import { setUpSampleCompany } from './setUpSampleCompany';
import { signAndIssue, storeSampleDraft } from './storeSampleJob';

const FIRST_SEQUENCE_NUMBERS = { dampSurvey: 41, dampCert: 23, ventCert: 17, conditionReport: 9 };

/** Fills an empty database with five days of a fictional firm's work, in every type and status. */
export async function seedSampleData({ device }: Services): Promise<void> {
  // The services run on a clock of their own, which dates each document in the past.
  const clock = createFakeClock();
  const setAgeHours = (hourCount: number): void =>
    clock.setCurrentTime(subHours(device.clock.getCurrentTime(), hourCount));
  const services = await createServices({ ...device, clock });
  const { drafts, issue, settings } = services;

  const storePhoto = memoize((name: SampleImageName) => storeSamplePhoto(services, name));
  const storeDraft = (job: SampleJob): Promise<Document> =>
    storeSampleDraft(services, job, storePhoto);
  const issueJob = async (job: SampleJob): Promise<Document> =>
    signAndIssue(services, await storeDraft(job));

  setAgeHours(120);
  await setUpSampleCompany(services);
  for (const type of listKeys(FIRST_SEQUENCE_NUMBERS)) {
    await settings.raiseNextSequenceNumber(type, FIRST_SEQUENCE_NUMBERS[type]);
  }
  const workshopReport = await issueJob(WORKSHOP_CONDITION_REPORT);
  await issue.voidDocument(workshopReport.id, 'Issued for the wrong unit.');

  setAgeHours(98);
  await storeDraft({
    ...WORKSHOP_CONDITION_REPORT,
    content: { ...WORKSHOP_CONDITION_REPORT.content, propertyLine1: 'Unit 3, Sample Wharf' },
  });
  setAgeHours(96);
  const dampCertificate = await issueJob(buildDampCertificate(clock.getCurrentTime()));
  setAgeHours(74);
  await issueJob(FLAT_SURVEY);
  setAgeHours(72);
  await issueJob(HOUSE_CONDITION_REPORT);
  setAgeHours(48);
  await signAndIssue(services, await drafts.reviseDocument(dampCertificate.id));
  setAgeHours(46);
  await drafts.reviseDocument(dampCertificate.id);
  setAgeHours(26);
  await storeDraft(HEAT_RECOVERY_CERTIFICATE);
  setAgeHours(24);
  await issueJob(EXTRACT_FAN_CERTIFICATE);
  setAgeHours(0);
  await storeDraft(TERRACE_SURVEY);
}

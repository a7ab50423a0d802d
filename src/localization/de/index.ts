import account from './account.json';
import bloodPressure from './bloodPressure.json';
import coach from './coach.json';
import common from './common.json';
import dataExport from './dataExport.json';
import diaries from './diaries.json';
import doses from './doses.json';
import feedback from './feedback.json';
import formats from './formats.json';
import glucose from './glucose.json';
import home from './home.json';
import learn from './learn.json';
import legal from './legal.json';
import measurement from './measurement.json';
import medication from './medication.json';
import medicationReview from './medicationReview.json';
import notifications from './notifications.json';
import plan from './plan.json';
import profile from './profile.json';
import protocolWeek from './protocolWeek.json';
import recommendations from './recommendations.json';
import reminders from './reminders.json';
import report from './report.json';
import reportDocument from './reportDocument.json';
import sessions from './sessions.json';
import sleep from './sleep.json';
import sleepTherapy from './sleepTherapy.json';
import status from './status.json';
import steps from './steps.json';

export const de = {
  account,
  bloodPressure,
  coach,
  common,
  dataExport,
  diaries,
  doses,
  feedback,
  formats,
  glucose,
  home,
  learn,
  legal,
  measurement,
  medication,
  medicationReview,
  notifications,
  plan,
  profile,
  protocolWeek,
  recommendations,
  reminders,
  report,
  reportDocument,
  sessions,
  sleep,
  sleepTherapy,
  status,
  steps,
};

const SOURCE_NAMES_BY_PACKAGE = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.fitnesskeeper.runkeeper.pro', 'Runkeeper'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.mapmyrun.android2', 'MapMyRun'],
  ['com.nike.plusgps', 'Nike Run Club'],
  ['com.onepeloton.callisto', 'Peloton'],
  ['com.ouraring.oura', 'Oura'],
  ['com.runtastic.android', 'adidas Running'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.stt.android.suunto', 'Suunto'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['com.yf.smart.coros.dist', 'COROS'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

/** Health Connect identifies a source only by `packageName`, which is also the fallback name. */
export function getSourceName(packageName: string): string {
  return SOURCE_NAMES_BY_PACKAGE.get(packageName) ?? packageName;
}

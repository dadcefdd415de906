import { buildWatermarkLines } from "../../domain/watermark";
import { buildNotification } from "../../functions/notifications/buildNotification";
import { buildFieldWork } from "./buildFieldWork";
import { buildOrderHistory } from "./buildOrderHistory";
import { drawPhoto } from "./drawPhoto";

function claimSample(sample, activeOrder) {
  const line = activeOrder?.sampleLines.find(({ sampleId }) => sampleId === sample.id);
  return line ? { ...sample, orderId: activeOrder.id, analysisCode: line.analysisCode } : sample;
}

function buildPhotoWatermark({ takenAt, lat, lng, sampleId }, { inspection, samples }) {
  const time = Date.parse(takenAt);
  return buildWatermarkLines({
    time,
    fix: lat === null ? null : { lat, lng, time },
    inspectionNumber: inspection.number,
    sampleCode: samples.find(({ id }) => id === sampleId)?.sampleCode,
  });
}

function drawPhotoFiles(job, fieldWork) {
  return Promise.all(
    fieldWork.photos.map(async (photo, index) => ({
      mediaKey: photo.remoteKey,
      bytes: await drawPhoto(job.photos[index].scene, buildPhotoWatermark(photo, fieldWork)),
    })),
  );
}

/** Resolves to the job's `rowsByTable`, its media `files`, and its `orderIds` by name. */
export async function buildJobRecords(job, context) {
  const fieldWork = buildFieldWork(job, context);
  const histories = [];
  const orderIds = {};
  for (const [name, description] of Object.entries(job.orders ?? {})) {
    const index = histories.length;
    const history = await buildOrderHistory({ job, fieldWork, description, index }, context);
    histories.push(history);
    orderIds[name] = history.order.id;
  }

  const orders = histories.map(({ order }) => order);
  const activeOrder = orders.find(({ status }) => status !== "cancelled");
  const rowsByTable = {
    inspections: [{ ...fieldWork.inspection, activeOrderCount: activeOrder ? 1 : 0 }],
    homogeneousAreas: fieldWork.areas,
    samples: fieldWork.samples.map((sample) => claimSample(sample, activeOrder)),
    photos: fieldWork.photos,
    orders,
    results: histories.flatMap(({ results }) => results),
    statusEvents: histories.flatMap(({ statusEvents }) => statusEvents),
    notifications: histories.flatMap(({ order, statusEvents }) =>
      statusEvents.map((statusEvent) => buildNotification(order, statusEvent)),
    ),
  };
  const photoFiles = await drawPhotoFiles(job, fieldWork);
  const files = [...photoFiles, ...histories.flatMap((history) => history.files)];
  return { rowsByTable, files, orderIds };
}

/** For openApp's `prepare`: a job with one 3:4 sample photo that has no annotations. */
export async function preparePlainPhoto({ app, load }) {
  const customerId = await load("db/customers").createCustomer(app.db, { name: "Park Apartments" });
  const jobId = await load("db/jobs").createJob(app.db, { customerId, title: "Balcony" });
  return { jobId, photoId: await load("samplePhotos").addSamplePhoto(app, jobId, "balcony") };
}

/** Returns `{ x, y, width, height }`: where a 3:4 photo is on the page before any zoom. */
export async function getPhotoBox(page) {
  const area = await page.getByTestId("photoArea").locator("canvas").boundingBox();
  const height = Math.min(area.height, (area.width * 4) / 3);
  const width = (height * 3) / 4;
  return { x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2, width, height };
}

/** Converts a position relative to the photo into a point of the page. */
export async function getPhotoPoint(page, x, y) {
  const box = await getPhotoBox(page);
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function clickPhoto(page, x, y) {
  const point = await getPhotoPoint(page, x, y);
  await page.mouse.click(point.x, point.y);
}

/** Presses at `start` and moves to `end`, without releasing. */
export async function beginDrag(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
}

export async function dragPointer(page, start, end) {
  await beginDrag(page, start, end);
  await page.mouse.up();
}

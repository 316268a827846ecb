import jsQR from 'jsqr';
import {expect, test} from './support/fixtures';
import {readMessages} from './support/mailbox';

function readPixels(page, png) {
  return page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const {width, height} = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    return {
      width,
      height,
      data: context.getImageData(0, 0, width, height).data,
    };
  }, png.toString('base64'));
}

test('the emailed image decodes to the QR token', async ({
  page,
  organization,
}) => {
  const email = `associate.${organization.email}`;
  const {id} = await organization.createAssociate({email});
  const {api} = await organization.registerDevice();

  await api.post('/email-requests', {associateId: id, kind: 'qrCode'});

  await expect.poll(() => readMessages(email)).toHaveLength(1);
  const [{attachments}] = await readMessages(email);
  const {data, width, height} = await readPixels(page, attachments[0].content);
  const {qrToken} = await api.get(`/qr/${id}`);
  expect(jsQR(data, width, height).data).toBe(qrToken);
});

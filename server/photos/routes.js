import { AppError } from '@manita/rules/errors.js';
import { MAX_PHOTO_BYTES } from '@manita/rules/photos.js';
import multer from 'multer';
import { getPhoto, uploadPhoto } from './photos.js';

const parseUpload = multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(
  'photo',
);

function parsePhotoBody(request, response, next) {
  parseUpload(request, response, (error) => {
    if (!error) next();
    else next(new AppError(error.code === 'LIMIT_FILE_SIZE' ? 'too_large' : 'bad_request'));
  });
}

function sendPhoto(response, jpeg) {
  response.set({
    'Cache-Control': 'private, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  response.type('jpeg').send(jpeg);
}

export const photoRoutes = [
  {
    method: 'post',
    path: '/photos',
    rateLimit: 'photoUpload',
    parseBody: parsePhotoBody,
    readRequest: (request) => ({ bytes: request.file?.buffer }),
    operation: uploadPhoto,
  },
  // The random id is the credential: it appears only in records that the caller may read.
  { method: 'get', path: '/photos/:photoId', isPublic: true, operation: getPhoto, send: sendPhoto },
];

# Debian, not Alpine: onnxruntime-node needs glibc.
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev

FROM node:20-bookworm-slim
ENV NODE_ENV=production PHOTO_DIRECTORY=/photos
# Makes glibc return image buffers to the system instead of keeping them in its heap.
ENV MALLOC_MMAP_THRESHOLD_=131072
WORKDIR /app
# The operator commands (migrate, seed, the importers) run from src/.
COPY --from=build /app .
RUN install --directory --owner=node /photos
USER node
VOLUME /photos
EXPOSE 3000
CMD ["node", "--max-old-space-size=256", "dist/index.js"]

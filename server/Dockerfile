# Debian, not Alpine: onnxruntime-node needs glibc.
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev

FROM node:20-bookworm-slim
ENV NODE_ENV=production PHOTO_DIRECTORY=/photos
WORKDIR /app
# The operator commands (migrate, seed, the importers) run from src/.
COPY --from=build /app .
RUN install --directory --owner=node /photos
USER node
VOLUME /photos
EXPOSE 3000
CMD ["node", "dist/index.js"]

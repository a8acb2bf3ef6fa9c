#pragma once

#include <array>
#include <numeric>
#include <string_view>
#include <vector>

namespace takeapart {

/**
 * Returns a channel's role in the order that WAV, FLAC and Android share: L and
 * R front, C centre, l and r surround, c back centre, and - for LFE.
 */
inline char getChannelRole(size_t channel, size_t channelCount) {
  constexpr std::array<std::string_view, 9> kRoles = {
      "", "L", "LR", "LRC", "LRlr", "LRClr", "LRC-lr", "LRC-clr", "LRC-lrlr"};
  return channelCount < kRoles.size() ? kRoles[channelCount][channel] : "LR"[channel % 2];
}

/** Returns the left and right gains of a role (ITU-R BS.775). */
inline std::array<float, 2> getRoleGains(char role) {
  constexpr float kMinus3Db = 0.70710678f;
  switch (role) {
    case 'L':
      return {1, 0};
    case 'R':
      return {0, 1};
    case 'C':
      return {kMinus3Db, kMinus3Db};
    case 'l':
      return {kMinus3Db, 0};
    case 'r':
      return {0, kMinus3Db};
    case 'c':
      return {0.5f, 0.5f};
    default:
      return {0, 0};
  }
}

/**
 * Returns one row of source gains for each output channel. Mono and stereo pass
 * unchanged. Each row sums to 1, so the downmix cannot clip.
 */
inline std::vector<std::vector<float>> getDownmixMatrix(size_t channelCount) {
  std::vector<std::vector<float>> matrix(channelCount == 1 ? 1 : 2);
  for (size_t side = 0; side < matrix.size(); side++) {
    auto &row = matrix[side];
    for (size_t channel = 0; channel < channelCount; channel++) {
      row.push_back(getRoleGains(getChannelRole(channel, channelCount))[side]);
    }
    const float sum = std::accumulate(row.begin(), row.end(), 0.0f);
    for (float &gain : row) {
      gain /= sum;
    }
  }
  return matrix;
}

}  // namespace takeapart

#pragma once

#include <cerrno>
#include <cstdio>
#include <string>
#include <system_error>
#include <utility>

namespace takeapart {

/** A file that throws std::system_error for any failure, such as a full disk. */
class OutputFile {
 public:
  explicit OutputFile(const std::string &path) : file_(std::fopen(path.c_str(), "wb")) {
    checkResult(file_ != nullptr, "fopen");
  }

  OutputFile(const OutputFile &) = delete;
  OutputFile &operator=(const OutputFile &) = delete;

  ~OutputFile() {
    if (file_) {
      std::fclose(file_);
    }
  }

  void append(const void *bytes, size_t byteCount) {
    checkResult(std::fwrite(bytes, 1, byteCount, file_) == byteCount, "fwrite");
  }

  void overwriteStart(const void *bytes, size_t byteCount) {
    checkResult(std::fseek(file_, 0, SEEK_SET) == 0, "fseek");
    append(bytes, byteCount);
  }

  void close() {
    checkResult(std::fclose(std::exchange(file_, nullptr)) == 0, "fclose");
  }

 private:
  static void checkResult(bool isSuccess, const char *operation) {
    if (!isSuccess) {
      throw std::system_error(errno, std::generic_category(), operation);
    }
  }

  std::FILE *file_;
};

}  // namespace takeapart

// Drives one UdpSocket. Each line of standard input is a command, and gets one line of JSON.
#include <sys/socket.h>

#include <atomic>
#include <iomanip>
#include <iostream>
#include <memory>
#include <sstream>

#include "SocketAddress.h"
#include "UdpSocket.h"

namespace {

std::unique_ptr<udp_socket::UdpSocket> udpSocket;
std::atomic<int> readableCount;
std::mutex errorMutex;
std::string errorCode;

void openSocket(uint16_t port) {
  readableCount = 0;
  udp_socket::SocketHandlers handlers{
      .onReadable = [] { ++readableCount; },
      .onError =
          [](const std::string& code) {
            const std::lock_guard lock(errorMutex);
            errorCode = code;
          },
  };
  try {
    udpSocket = std::make_unique<udp_socket::UdpSocket>(port, std::move(handlers));
    std::cout << udpSocket->getPort();
  } catch (const std::runtime_error& error) {
    std::cout << std::quoted(error.what());
  }
}

void printDatagrams() {
  const char* separator = "";
  std::cout << "[";
  for (const auto& datagram : udpSocket->takeDatagrams()) {
    const std::chrono::duration<double, std::milli> age =
        std::chrono::steady_clock::now() - datagram.receivedAt;
    std::cout << std::exchange(separator, ",") << "{\"address\":" << std::quoted(datagram.address)
              << ",\"port\":" << datagram.port << ",\"ageMs\":" << age.count() << ",\"text\":"
              << std::quoted(std::string(datagram.data.begin(), datagram.data.end())) << "}";
  }
  std::cout << "]";
}

void printLocalAddresses() {
  const char* separator = "";
  std::cout << "[";
  for (const auto& address : udp_socket::listLocalAddresses()) {
    std::cout << std::exchange(separator, ",") << std::quoted(address);
  }
  std::cout << "]";
}

void printStatus() {
  const std::lock_guard lock(errorMutex);
  std::cout << "{\"readableCount\":" << readableCount << ",\"errorCode\":" << std::quoted(errorCode)
            << "}";
}

/** Stands in for iOS, which invalidates the sockets of a suspended app. */
void invalidateSockets() {
  for (int descriptor = STDERR_FILENO + 1; descriptor < 64; ++descriptor) {
    shutdown(descriptor, SHUT_RDWR);
  }
}

}  // namespace

int main() {
  for (std::string line; std::getline(std::cin, line); std::cout << std::endl) {
    std::string command, address, text;
    uint16_t port = 0;
    std::istringstream(line) >> command >> port >> address >> text;
    if (command == "open") {
      openSocket(port);
    } else if (command == "take") {
      printDatagrams();
    } else if (command == "status") {
      printStatus();
    } else if (command == "addresses") {
      printLocalAddresses();
    } else {
      const std::vector<uint8_t> data(text.begin(), text.end());
      if (command == "send") udpSocket->sendDatagram(data, address, port);
      if (command == "close") udpSocket.reset();
      if (command == "invalidate") invalidateSockets();
      std::cout << "null";
    }
  }
  udpSocket.reset();
}
